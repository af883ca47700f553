import account from './locales/es/account.json';
import businessDetails from './locales/es/businessDetails.json';
import camera from './locales/es/camera.json';
import common from './locales/es/common.json';
import compare from './locales/es/compare.json';
import deleteSheet from './locales/es/deleteSheet.json';
import errors from './locales/es/errors.json';
import exportMessages from './locales/es/export.json';
import failedCaptures from './locales/es/failedCaptures.json';
import folderDetail from './locales/es/folderDetail.json';
import folderList from './locales/es/folderList.json';
import folders from './locales/es/folders.json';
import location from './locales/es/location.json';
import markup from './locales/es/markup.json';
import report from './locales/es/report.json';
import settings from './locales/es/settings.json';
import signIn from './locales/es/signIn.json';
import siteLocation from './locales/es/siteLocation.json';
import syncActivity from './locales/es/syncActivity.json';
import syncNotices from './locales/es/syncNotices.json';
import team from './locales/es/team.json';
import viewer from './locales/es/viewer.json';

export const SPANISH_MESSAGES = {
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
