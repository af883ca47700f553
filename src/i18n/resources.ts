import businessDetails from './locales/en/businessDetails.json';
import common from './locales/en/common.json';
import deleteSheet from './locales/en/deleteSheet.json';
import errors from './locales/en/errors.json';
import exportMessages from './locales/en/export.json';
import folderDetail from './locales/en/folderDetail.json';
import folderList from './locales/en/folderList.json';
import folders from './locales/en/folders.json';
import report from './locales/en/report.json';
import syncNotices from './locales/en/syncNotices.json';

/** A key starts with the name of its file: `t('common.cancel')`. */
export const ENGLISH_MESSAGES = {
  businessDetails,
  common,
  deleteSheet,
  errors,
  export: exportMessages,
  folderDetail,
  folderList,
  folders,
  report,
  syncNotices,
};
