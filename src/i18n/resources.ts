import common from './locales/en/common.json';
import errors from './locales/en/errors.json';
import folderList from './locales/en/folderList.json';

/** A key starts with the name of its file: `t('common.cancel')`. */
export const ENGLISH_MESSAGES = {
  common,
  errors,
  folderList,
};
