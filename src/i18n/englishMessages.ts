import account from './locales/en/account.json';
import businessDetails from './locales/en/businessDetails.json';
import camera from './locales/en/camera.json';
import common from './locales/en/common.json';
import compare from './locales/en/compare.json';
import deleteSheet from './locales/en/deleteSheet.json';
import errors from './locales/en/errors.json';
import exportMessages from './locales/en/export.json';
import failedCaptures from './locales/en/failedCaptures.json';
import folderDetail from './locales/en/folderDetail.json';
import folderList from './locales/en/folderList.json';
import folders from './locales/en/folders.json';
import location from './locales/en/location.json';
import markup from './locales/en/markup.json';
import report from './locales/en/report.json';
import settings from './locales/en/settings.json';
import signIn from './locales/en/signIn.json';
import siteLocation from './locales/en/siteLocation.json';
import syncActivity from './locales/en/syncActivity.json';
import syncNotices from './locales/en/syncNotices.json';
import team from './locales/en/team.json';
import viewer from './locales/en/viewer.json';

/** A key starts with the name of its file: `t('common.cancel')`. */
export const ENGLISH_MESSAGES = {
  account,
  businessDetails,
  camera,
  common,
  compare,
  deleteSheet,
  errors,
  export: exportMessages,
  failedCaptures,
  folderDetail,
  folderList,
  folders,
  location,
  markup,
  report,
  settings,
  signIn,
  siteLocation,
  syncActivity,
  syncNotices,
  team,
  viewer,
};
