CREATE TABLE form_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  archived_at timestamptz(3)
);
CREATE INDEX form_templates_company_id_idx ON form_templates (company_id);

CREATE TABLE form_template_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  template_id uuid NOT NULL REFERENCES form_templates,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  fields jsonb NOT NULL
);
CREATE INDEX form_template_versions_template_id_idx ON form_template_versions (template_id, sequence_number);
