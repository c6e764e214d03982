import type { SharedFile } from '../../../services/file-sharer';

/** Makes Excel read the file as UTF-8, and save it that way again. */
const BYTE_ORDER_MARK = '\ufeff';

/** The rows have coordinates, so that they import on a server without address data. */
export function buildSampleFile(date: string): SharedFile {
  const lines = [
    'Title,Address,Date,From,To,Priority,Client,Phone,Assignee,Comments,Reference,Latitude,Longitude',
    `Replace rooftop fan,"1420 P Street NW, Washington, DC 20005",${date},09:00,11:00,High,Logan Market,(202) 555-0143,,Ask for the roof key,WO-1001,38.9096,-77.0329`,
    `Deliver filters,"1145 17th Street NW, Washington, DC 20036",${date},13:00,16:30,Normal,Dupont Clinic,(202) 555-0178,,Use the loading dock,WO-1002,38.9051,-77.0381`,
  ];
  return {
    fileName: 'waypost-tasks-sample.csv',
    mime: 'text/csv',
    source: { type: 'content', content: `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n` },
  };
}
