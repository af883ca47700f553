import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { startApp } from '../startApp';

it("starts while the initial URL is pending, as in Android's headless task", async () => {
  const { platform } = createTestDevice();
  jest.spyOn(platform.links, 'getInitialUrl').mockReturnValue(new Promise(() => undefined));

  const context = await startApp(platform);

  expect(context.platform).toBe(platform);
});
