/* global afterAll */
const { setTimeout } = require('node:timers/promises');

const SHEET_CLOSE_DURATION_MS = 200;

// react-native-actions-sheet never cancels its closing timer, which throws once Jest has torn the
// environment down. Node runs timers of equal duration in order, so this one fires after it.
afterAll(() => setTimeout(SHEET_CLOSE_DURATION_MS));
