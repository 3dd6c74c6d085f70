import { createDialogStore } from './dialogStore';

const deletion = { title: 'Delete the photo?', confirmLabel: 'Delete' };

function createDialogs() {
  const store = createDialogStore();
  return {
    ...store.getState(),
    getTitles: () => store.getState().queue.map(({ content }) => content.title),
    getFirstRequest: () => store.getState().queue[0],
  };
}

test.each([true, false])(
  'a confirmation closed with %p resolves to that answer',
  async (answer) => {
    const dialogs = createDialogs();
    const result = dialogs.confirm(deletion);

    dialogs.getFirstRequest()?.close(answer);

    await expect(result).resolves.toBe(answer);
  },
);

test('dialogs are queued in the order of their requests', () => {
  const dialogs = createDialogs();

  void dialogs.alert({ title: 'First' });
  void dialogs.alert({ title: 'Second' });

  expect(dialogs.getTitles()).toEqual(['First', 'Second']);
});

test('closing a dialog twice does not close the next one', () => {
  const dialogs = createDialogs();
  void dialogs.alert({ title: 'First' });
  void dialogs.alert({ title: 'Second' });
  const request = dialogs.getFirstRequest();

  request?.close(true);
  request?.close(true);

  expect(dialogs.getTitles()).toEqual(['Second']);
});

test('identical alerts share one dialog', async () => {
  const dialogs = createDialogs();
  const results = [dialogs.alert({ title: 'Not saved' }), dialogs.alert({ title: 'Not saved' })];

  dialogs.getFirstRequest()?.close(true);
  await Promise.all(results);

  expect(dialogs.getTitles()).toEqual([]);
});

test('a confirmation requested twice confirms only the first request', async () => {
  const dialogs = createDialogs();
  const results = [dialogs.confirm(deletion), dialogs.confirm(deletion)];

  dialogs.getFirstRequest()?.close(true);

  await expect(Promise.all(results)).resolves.toEqual([true, false]);
});

test('dismissAll cancels the shown dialog and the queued ones', async () => {
  const dialogs = createDialogs();
  const results = [dialogs.confirm(deletion), dialogs.confirm({ ...deletion, title: 'Sign out?' })];

  dialogs.dismissAll();

  await expect(Promise.all(results)).resolves.toEqual([false, false]);
});
