import { getInsetScale, getMaxOffset, getPageStep, getZoomedOffset } from '../gestureGeometry';

it('keeps the point under the fingers still while zooming', () => {
  const offset = 30;
  const focalOffset = 100;
  const photoPoint = focalOffset - offset;

  expect(getZoomedOffset(offset, focalOffset, 2) + photoPoint * 2).toBe(focalOffset);
});

it('lets a photo move by half of its overflow, and not at all when it fits', () => {
  expect(getMaxOffset(1000, 400)).toBe(300);
  expect(getMaxOffset(300, 400)).toBe(0);
});

it('shrinks only a photo that the details panel would cover', () => {
  expect(getInsetScale(500, 700, 450)).toBe(0.5);
  expect(getInsetScale(200, 700, 450)).toBe(1);
});

it.each([
  ['a long drag left', -200, 0, 1],
  ['a long drag right', 200, 0, -1],
  ['a short, fast flick', -20, -900, 1],
  ['a short, slow drag', -40, -50, 0],
  ['a drag that is flicked back', -150, 2000, 0],
])('turns the page correctly after %s', (_, translationX, velocityX, expectedStep) => {
  expect(getPageStep(translationX, velocityX, 400)).toBe(expectedStep);
});
