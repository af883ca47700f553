import { createToastStore } from '../toastStore';

const listMessages = (store) => store.getState().toasts.map(({ message }) => message);

it('replaces a success toast with the next toast', () => {
  const store = createToastStore();

  store.showToast('Photo moved');
  store.showToast('Tag changed');

  expect(listMessages(store)).toEqual(['Tag changed']);
});

it('queues a success toast behind an error', () => {
  const store = createToastStore();

  store.showToast('Storage is full', 'danger');
  store.showToast('Tag changed');

  expect(listMessages(store)).toEqual(['Storage is full', 'Tag changed']);
});

it('shows a repeated error once', () => {
  const store = createToastStore();

  store.showToast('Storage is full', 'danger');
  store.showToast('Storage is full', 'danger');

  expect(listMessages(store)).toEqual(['Storage is full']);
});
