import { createToastStore } from '../toastStore';

const listMessages = (store) => store.getState().toasts.map(({ message }) => message);

it('replaces a confirmation with the next toast', () => {
  const store = createToastStore();

  store.showToast('Photo moved');
  store.showToast('Tag changed');

  expect(listMessages(store)).toEqual(['Tag changed']);
});

it('queues a confirmation behind a problem', () => {
  const store = createToastStore();

  store.showToast('Storage is full', 'danger');
  store.showToast('Tag changed');

  expect(listMessages(store)).toEqual(['Storage is full', 'Tag changed']);
});

it('shows a repeated problem once', () => {
  const store = createToastStore();

  store.showToast('Storage is full', 'danger');
  store.showToast('Storage is full', 'danger');

  expect(listMessages(store)).toEqual(['Storage is full']);
});
