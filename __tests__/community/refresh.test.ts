import {Failure} from '../../models';
import {postRoutes} from '../../protocol/http';
import {refreshCommunity} from '../../store';
import {directory} from '../../store/community/directory';
import {postQueries} from '../../store/community/postQueries';
import {startApp} from '../support/app';

const {posts} = postQueries.endpoints;
const {places} = directory.endpoints;
const feed = {tab: 'global'};

let app, newest, offline;
const send = async action => {
  app.store.dispatch(action);
  await jest.advanceTimersByTimeAsync(100);
};
const feedIds = () =>
  posts
    .select(feed)(app.state())
    .data.pages.flatMap(page => page.items.map(({id}) => id));
const downFrom = (first, length) =>
  Array.from({length}, (_, index) => first - index);

beforeEach(async () => {
  app = await startApp();
  jest.useFakeTimers();
  [newest, offline] = [100, false];
  app.backend.call = async (route, {query}) => {
    if (offline) {
      throw new Failure('offline');
    }
    const ids = downFrom(query.cursor ? query.cursor - 1 : newest, 20);
    return route === postRoutes.feed
      ? {items: ids.map(id => ({id})), next: String(ids.at(-1))}
      : {items: [{name: 'Blue Hole'}], next: null};
  };
  await send(posts.initiate(feed));
});
afterEach(() => {
  app.store.stop();
  jest.useRealTimers();
});

test('a refresh keeps every post that was loaded, with the new ones above', async () => {
  await send(posts.initiate(feed, {direction: 'forward'}));
  for (const added of [0, 45, 0, 3]) {
    const oldest = feedIds().at(-1);
    newest += added;
    await send(refreshCommunity);
    expect(feedIds()).toContain(oldest);
    expect(feedIds()).toEqual(downFrom(newest, feedIds().length));
  }
});

test('offline, the feed and the spots stay, and the next answer ends "offline"', async () => {
  await send(places.initiate('spot', {subscribe: false}));
  offline = true;
  await send(refreshCommunity);
  expect(app.state().connectionFailure).toBe('offline');
  expect(feedIds()).toHaveLength(20);
  expect(places.select('spot')(app.state()).data).toEqual([
    {name: 'Blue Hole'},
  ]);

  offline = false;
  await send(refreshCommunity);
  expect(app.state().connectionFailure).toBeNull();
});
