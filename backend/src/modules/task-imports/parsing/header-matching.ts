import { importFieldSchema, type ImportField } from '@waypost/domain/task-import';
import { buildExcerpt, buildMatchKey } from './text';

/** Where several columns match one field, the earliest synonym wins. */
const HEADER_SYNONYMS: Record<ImportField, string> = {
  title: `title, task title, task name, task, job title, job name, job, subject, summary, service, titel, aufgabe,
    titre, tâche, título, tarea, название, задача, заголовок, başlık, görev, name, description`,
  address: `address, full address, site address, service address, delivery address, job address, street address,
    customer address, client address, address line 1, address 1, street, location, destination, addr, adresse,
    anschrift, straße, dirección, адрес, улица, adres`,
  date: `date, visit date, service date, delivery date, scheduled date, job date, start date, due date, due, day,
    datum, fecha, дата, tarih`,
  from: `from, start time, time from, from time, window start, time window start, start, starts, begin, earliest,
    complete after, time, von, beginn, début, de, desde, inicio, начало, с, başlangıç`,
  to: `to, end time, time to, to time, window end, time window end, end, ends, until, finish, latest,
    complete before, bis, ende, fin, hasta, конец, окончание, до, bitiş`,
  priority: 'priority, urgency, importance, prio, priorität, priorité, prioridad, приоритет, öncelik',
  client: `client, client name, customer, customer name, recipient, recipient name, contact name, contact, company,
    kunde, cliente, клиент, заказчик, müşteri, name`,
  phone: `phone, client phone, customer phone, recipient phone, contact phone, phone number, phone no,
    contact number, telephone, tel, mobile, cell, telefon, teléfono, телефон`,
  assignee: `assignee, assignee email, assigned to, employee, employee email, technician, tech, driver, worker,
    engineer, mitarbeiter, techniker, technicien, técnico, исполнитель, сотрудник, çalışan`,
  comments: `comments, comment, notes, note, instructions, details, remarks, kommentar, bemerkung, commentaires,
    comentarios, notas, комментарий, примечание, açıklama, notlar, description`,
  reference: `reference, ref, reference number, ref no, order number, order no, order id, order, work order, ticket,
    ticket number, job number, job id, external id, id, referenz, auftragsnummer, referencia, номер заказа, referans`,
  latitude: 'latitude, lat, breitengrad, latitud, широта, enlem',
  longitude: 'longitude, lng, lon, long, längengrad, longitud, долгота, boylam',
  houseNumber: 'house number, house no, street number, hausnummer, дом',
  city: 'city, town, suburb, stadt, ort, ville, ciudad, город, şehir',
  region: 'state, province',
  postcode: 'postcode, postal code, zip, zip code, plz, code postal, código postal, индекс, posta kodu',
};

const FIELD_KEYS = importFieldSchema.options.map((field) => ({
  field,
  keys: HEADER_SYNONYMS[field].split(',').map(buildMatchKey),
}));

/** A note such as "(optional)" or "[hh:mm]". */
const NOTE_PATTERN = /[([].*[)\]]/;

/** The field of each of `headers`, or null. No field is used twice. */
export function matchHeaders(headers: string[]): (ImportField | null)[] {
  const headerKeys = headers.map((header) => buildMatchKey(buildExcerpt(header).replace(NOTE_PATTERN, '')));
  const fields = headers.map((): ImportField | null => null);
  for (const { field, keys } of FIELD_KEYS) {
    const columnIndex = keys.map((key) => headerKeys.indexOf(key)).find((index) => fields[index] === null);
    if (columnIndex !== undefined) fields[columnIndex] = field;
  }
  return fields;
}
