import { randomUUID } from 'node:crypto';
import { Text } from 'react-native';
import cacheV1 from './support/cacheV1.json';
import { openApp, openTab, screen, see, waitFor } from './support/phone';

/** Starts offline, from a cache as version 1 wrote it, with some of its replies changed. */
async function openFromCache(changes = {}) {
  const replies = cacheV1.api.map(reply => ({
    ...reply,
    value: changes[reply.endpointName]?.(reply.value) ?? reply.value,
  }));
  const slices = Object.entries({ ...cacheV1, api: replies }).map(
    ([name, state]) => [name, JSON.stringify(state)],
  );
  const storage = {
    getItem: async () => JSON.stringify(Object.fromEntries(slices)),
    setItem: jest.fn(async () => {}),
  };
  await openApp({}, undefined, { storage, isOnline: false });
  return storage;
}

const grownTo =
  count =>
  ({
    pages: [
      {
        items: [item],
      },
    ],
  }) => {
    const pages = Array.from({ length: count / 20 }, () => ({
      items: Array.from({ length: 20 }, () => ({ ...item, id: randomUUID() })),
      nextCursor: null,
    }));
    return { pages, pageParams: pages.map(() => null) };
  };

test('opens a cache of version 1', async () => {
  await openFromCache();

  expect(await screen.findByTestId('session-card')).toHaveTextContent(
    /Harbor Deck.*ABC123/,
  );
});

test('mounts only the first few of 1,000 garages', async () => {
  await openFromCache({ garages: grownTo(1000) });

  expect(await screen.findAllByTestId('garage-name')).toHaveLength(10);
  expect(screen.getByTestId('list').props.data).toHaveLength(1000);
});

test('mounts only the first few of 5,000 stays', async () => {
  await openFromCache({ history: grownTo(5000) });

  await openTab('History');

  expect(await screen.findAllByText('ABC123')).toHaveLength(10);
  expect(screen.getByTestId('list').props.data).toHaveLength(5000);
});

test('saves only the newest 100 of 5,000 stays', async () => {
  const storage = await openFromCache({ history: grownTo(5000) });

  await waitFor(() => {
    const replies = JSON.parse(
      JSON.parse(storage.setItem.mock.lastCall[1]).api,
    );
    const { pages } = replies.find(
      reply => reply.endpointName === 'history',
    ).value;
    expect(pages.flatMap(page => page.items)).toHaveLength(100);
  });
});

test('renders the timer alone on a tick', async () => {
  await openFromCache();
  await screen.findByRole('timer');
  const renderText = jest.spyOn(Text.prototype, 'render');

  // Start-up and the checks for a connection render too, so look for a tick that has none of them beside it.
  await waitFor(() => {
    const rendered = renderText.mock.contexts.map(text => text.props.role);
    renderText.mockClear();
    expect(rendered).toEqual(['timer']);
  });
  renderText.mockRestore();
});

test('offers a way to carry on, and the help number, after a render error', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await openFromCache({
    garages: () => ({
      pages: [{ items: [{ id: 'broken' }] }],
      pageParams: [null],
    }),
  });

  await see('Carry on');
  expect(screen.getByText('Help: +1 312 555 0142')).toBeVisible();
  logError.mockRestore();
});
