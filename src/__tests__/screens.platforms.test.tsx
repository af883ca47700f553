import { screen } from '@testing-library/react-native';

import { pressButton } from '../../dev/testing/screenActions';
import { FOLDER_PARAMS, layOutViews, openScreen, VIEWER_PARAMS } from './openScreen';

const TEXT_HOST_TYPES = ['Text', 'TextInput'];

let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => consoleError.mockRestore());

/** A browser draws a bare string, but a phone does not. */
function listStringsOutsideText() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && !TEXT_HOST_TYPES.includes(type))
    .flatMap(listOwnStrings);
}

function listOwnStrings({ children }) {
  return children.flatMap((child) => {
    if (typeof child === 'string') {
      return child;
    }
    return typeof child.type === 'string' ? [] : listOwnStrings(child);
  });
}

/** VoiceOver treats an accessible view as one element, and cannot reach a control inside it. */
function listNestedControlRoles() {
  const isAccessible = ({ type, props }) => typeof type === 'string' && props.accessible;
  const isControl = (node) => isAccessible(node) && node.props.onClick;
  return screen.root
    .findAll(isAccessible)
    .flatMap((parent) => parent.findAll((node) => node !== parent && isControl(node)))
    .map(({ props }) => props.role);
}

/** The warning about `act` depends on when a list's timer fires, and no phone shows it. */
function listConsoleErrors() {
  return consoleError.mock.calls.filter(([message]) => !/not wrapped in act/.test(message));
}

async function listNativeProblems() {
  await layOutViews();
  return [...listStringsOutsideText(), ...listNestedControlRoles(), ...listConsoleErrors()];
}

it.each([
  ['Tabs', { screen: 'Jobs' }, 'Kitchen Refit'],
  ['Tabs', { screen: 'Sync' }, 'Queued'],
  ['Tabs', { screen: 'Settings' }, 'Free up space'],
  ['Account', {}, 'Needs connection'],
  ['BusinessDetails', {}, 'Add logo'],
  ['Camera', FOLDER_PARAMS, 'None'],
  ['Compare', { photoId: 'after' }, 'Send as one picture'],
  ['Export', FOLDER_PARAMS, 'Create PDF'],
  ['FolderDetail', FOLDER_PARAMS, 'Untagged 0'],
  ['FolderDetail', { folderId: 'empty' }, 'No photos yet – tap the camera'],
  ['Markup', { photoId: 'before' }, 'Clear all'],
  ['PhotoViewer', VIEWER_PARAMS, 'Taken'],
  ['SignIn', { isSwitchingAccount: true }, 'E-mail me a sign-in link'],
  ['SiteLocation', FOLDER_PARAMS, 'Save site'],
  ['Team', { folderId: 'job', firstSection: 'members' }, 'Owner'],
])('renders valid native views for %s %j', async (route, params, expectedText) => {
  await openScreen(route, params);
  await screen.findAllByText(expectedText);

  expect(await listNativeProblems()).toEqual([]);
});

it.each([
  ['Add a note', 'Save'],
  ['Move', 'Already here'],
  ['Delete', 'This device only'],
])('renders valid native views for the sheet behind "%s"', async (buttonName, expectedText) => {
  await openScreen('PhotoViewer', VIEWER_PARAMS);

  await pressButton(buttonName);
  await screen.findByText(expectedText);

  expect(await listNativeProblems()).toEqual([]);
});
