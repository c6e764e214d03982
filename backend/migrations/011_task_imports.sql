-- One row per imported task. The key stays as imported, so a task that is edited later still matches its row.
CREATE TABLE task_import_keys (
  company_id uuid NOT NULL REFERENCES companies,
  import_key text NOT NULL,
  task_id uuid NOT NULL REFERENCES tasks,
  PRIMARY KEY (company_id, import_key)
);
