import common from './locales/en/common.json';
import deleteSheet from './locales/en/deleteSheet.json';
import errors from './locales/en/errors.json';
import folderDetail from './locales/en/folderDetail.json';
import folderList from './locales/en/folderList.json';
import folders from './locales/en/folders.json';

/** A key starts with the name of its file: `t('common.cancel')`. */
export const ENGLISH_MESSAGES = {
  common,
  deleteSheet,
  errors,
  folderDetail,
  folderList,
  folders,
};
