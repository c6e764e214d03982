export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_PHONE_LENGTH = 50;
export const MAX_EMAIL_LENGTH = 254;

export const MIN_CHECK_IN_RADIUS_M = 25;
export const MAX_CHECK_IN_RADIUS_M = 5000;
export const MAX_SERVICE_DURATION_MINUTES = 24 * 60;

export const MAX_PHOTOS_PER_EVENT = 10;
export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

export const MAX_TEMPLATE_FIELD_COUNT = 100;
export const MAX_FIELD_OPTION_COUNT = 200;
export const MAX_FIELD_ITEM_COUNT = 30;

export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_SOCKET_FRAME_BYTES = 64 * 1024;
export const MAX_PAGE_SIZE = 200;
export const MAX_FIXES_PER_BATCH = 50;

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_SIZE_BYTES = 5 * 1024 * 1024;
export const MAX_BULK_TASK_COUNT = 1000;
export const MAX_DAY_PLAN_TASK_COUNT = 1000;
export const MAX_DAY_PLAN_EMPLOYEE_COUNT = 500;
export const MAX_REPORT_RANGE_DAYS = 366;
