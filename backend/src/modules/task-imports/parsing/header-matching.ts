import { importFieldSchema, type ImportField } from '@waypost/domain/task-import';
import { buildExcerpt, splitIntoWords } from './text';

/** Where several columns match one field, the earliest synonym wins. */
const HEADER_SYNONYMS: Record<ImportField, string> = {
  title: `title, task title, task name, task, job title, job name, job, subject, summary, service, service type,
    job type, task type, titel, aufgabe, titre, tâche, título, tarea, название, задача, заголовок, başlık, görev,
    job description, task description, name, description`,
  address: `address, full address, site address, service address, delivery address, job address, street address,
    customer address, client address, address line 1, address 1, street, location, destination, addr, task address,
    visit address, shipping address, recipient address, destination address, property address, adresse,
    anschrift, straße, dirección, адрес, улица, adres`,
  date: `date, visit date, service date, delivery date, scheduled date, job date, start date, due date, due, day,
    task date, appointment date, planned date, datum, fecha, дата, tarih`,
  from: `from, start time, time from, from time, window start, time window start, start, starts, begin, earliest,
    complete after, window from, time start, earliest time, begin time, start at, starts at, scheduled start,
    arrive after, not before, time window, window, time slot, arrival window, delivery window, time, von, beginn,
    startzeit, uhrzeit, début, de, desde, inicio, начало, время с, с, время, başlangıç`,
  to: `to, end time, time to, to time, window end, time window end, end, ends, until, finish, latest,
    complete before, window to, time end, latest time, finish time, end at, ends at, scheduled end, arrive before,
    not after, till, bis, ende, endzeit, fin, hasta, конец, окончание, время до, до, bitiş`,
  priority:
    'priority, priority level, urgency, importance, prio, priorität, priorité, prioridad, приоритет, öncelik',
  client: `client, client name, customer, customer name, recipient, recipient name, contact name, contact, company,
    company name, account name, kunde, cliente, клиент, заказчик, müşteri, name`,
  phone: `phone, client phone, customer phone, recipient phone, contact phone, phone number, client phone number,
    customer phone number, contact phone number, contact number, telephone, telephone number, tel, tel number,
    client tel, customer tel, mobile, mobile phone, mobile number, cell, cell phone, telefon, telefonnummer,
    teléfono, телефон`,
  assignee: `assignee, assignee email, assigned to, employee, employee email, technician, tech, driver, worker,
    engineer, assignee name, employee name, technician name, technician email, driver name, driver email, assigned,
    assign to, courier, staff, mitarbeiter, techniker, technicien, técnico, исполнитель, сотрудник, çalışan`,
  comments: `comments, comment, notes, note, instructions, details, remarks, memo, delivery notes, job notes,
    task notes, special instructions, delivery instructions, kommentar, bemerkung, bemerkungen, commentaires,
    comentarios, notas, комментарий, примечание, açıklama, notlar, job description, task description, description`,
  reference: `reference, ref, reference number, ref number, reference id, order number, order id, order ref,
    order reference, order, work order, work order number, ticket, ticket number, job number, job id, job ref,
    job reference, task number, task id, po number, external id, id, referenz, auftragsnummer, referencia,
    номер заказа, referans`,
  latitude: 'latitude, lat, gps latitude, gps lat, breitengrad, latitud, широта, enlem',
  longitude:
    'longitude, lng, lon, long, gps longitude, gps lng, gps lon, gps long, längengrad, longitud, долгота, boylam',
  houseNumber: 'house number, street number, hausnummer, дом',
  city: 'city, town, suburb, stadt, ort, ville, ciudad, город, şehir',
  region: 'state, province',
  postcode: 'postcode, postal code, zip, zip code, plz, code postal, código postal, индекс, posta kodu',
};

const NUMBER_ABBREVIATIONS = new Set(['no', 'nr', 'num']);

/** Keeps the meaning of "#", since "Job #" is a reference and "Job" a title. */
function buildHeaderKey(header: string): string {
  return splitIntoWords(header.replace(/(?<=.)#/, ' number '))
    .map((word) => (NUMBER_ABBREVIATIONS.has(word) ? 'number' : word))
    .join('');
}

const FIELD_KEYS = importFieldSchema.options.map((field) => ({
  field,
  keys: HEADER_SYNONYMS[field].split(',').map(buildHeaderKey),
}));
const KNOWN_KEYS = new Set(FIELD_KEYS.flatMap(({ keys }) => keys));

/** A note such as "(optional)" or "[hh:mm]". */
const NOTE_PATTERN = /[([].*[)\]]/;

/** A note is ignored, unless it completes a known header such as "Time (to)". */
function resolveHeaderKey(header: string): string {
  const key = buildHeaderKey(header);
  return KNOWN_KEYS.has(key) ? key : buildHeaderKey(header.replace(NOTE_PATTERN, ''));
}

/** The field of each of `headers`, or null. No field is used twice. */
export function matchHeaders(headers: string[]): (ImportField | null)[] {
  const headerKeys = headers.map(buildExcerpt).map(resolveHeaderKey);
  const fields = headers.map((): ImportField | null => null);
  for (const { field, keys } of FIELD_KEYS) {
    const columnIndex = keys.map((key) => headerKeys.indexOf(key)).find((index) => fields[index] === null);
    if (columnIndex !== undefined) fields[columnIndex] = field;
  }
  return fields;
}
