import {Failure} from '../../models';
import {postRoutes} from '../../protocol/http';
import {watchPost} from '../../store/community/live';
import {postMutations} from '../../store/community/postMutations';
import {postQueries} from '../../store/community/postQueries';
import {startApp} from '../support/app';
import {createScriptedSocket} from '../support/scriptedSocket';

const {post, posts, comments} = postQueries.endpoints;
const id = 'the-post';
const wait = ms => jest.advanceTimersByTimeAsync(ms);

let app, line, held, stop;
const shown = () => post.select(id)(app.state());
const inFeed = () =>
  posts.select({tab: 'global'})(app.state()).data.pages[0].items;
const commentIds = () =>
  comments
    .select(id)(app.state())
    .data.pages[0].items.map(item => item.id);

beforeEach(async () => {
  line = createScriptedSocket();
  app = await startApp({live: line.open});
  jest.useFakeTimers();
  held = {
    likeCount: 0,
    commentCount: 0,
    comments: [],
    failure: null,
    delayMs: 0,
  };
  app.backend.call = async (route, input) => {
    const {likeCount, commentCount, failure, delayMs} = held;
    const copy = {id, likeCount, commentCount};
    const reply = new Map([
      [postRoutes.post, copy],
      [postRoutes.feed, {items: [copy], next: null}],
      [postRoutes.comments, {items: [...held.comments], next: null}],
      [postRoutes.comment, {comment: input.body, commentCount: 1}],
    ]).get(route);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    if (failure) {
      throw new Failure(failure);
    }
    return reply;
  };
  app.store.dispatch(posts.initiate({tab: 'global'}));
  app.store.dispatch(post.initiate(id));
  app.store.dispatch(comments.initiate(id));
  stop = app.store.dispatch(watchPost(id));
  line.emit({type: 'ready'});
  await wait(100);
});
afterEach(() => {
  stop();
  app.store.stop();
  jest.useRealTimers();
});

test('likes and comments show on the open post, and in the feed behind it', () => {
  line.emit(
    {type: 'likes', likeCount: 7},
    {type: 'comment', comment: {id: 'a'}, commentCount: 1},
  );
  expect(shown().data).toMatchObject({likeCount: 7, commentCount: 1});
  expect(inFeed()).toMatchObject([{likeCount: 7, commentCount: 1}]);
  expect(commentIds()).toEqual(['a']);
});

test('one’s own comment shows once, and its late reply does not turn the count back', async () => {
  app.store.dispatch(
    postMutations.endpoints.comment.initiate({postId: id, id: 'own'}),
  );
  line.emit(
    {type: 'comment', comment: {id: 'own'}, commentCount: 1},
    {type: 'comment', comment: {id: 'next'}, commentCount: 2},
  );
  await wait(100);
  expect([commentIds(), shown().data.commentCount]).toEqual([
    ['next', 'own'],
    2,
  ]);
});

test('a deleted comment leaves the open post', async () => {
  line.emit(
    {type: 'comment', comment: {id: 'a'}, commentCount: 1},
    {type: 'comment', comment: {id: 'b'}, commentCount: 2},
  );
  Object.assign(held, {commentCount: 1, comments: [{id: 'b'}]});
  line.emit({type: 'commentGone', commentId: 'a', commentCount: 1});
  await wait(100);
  expect([commentIds(), shown().data.commentCount]).toEqual([['b'], 1]);
});

test('after a drop it reconnects, and fetches what it missed', async () => {
  line.drop();
  await wait(1000);
  Object.assign(held, {likeCount: 3, comments: [{id: 'missed'}]});
  expect(line.lines.map(({closed}) => closed)).toEqual([true, false]);
  line.emit({type: 'ready'});
  await wait(100);
  expect([shown().data.likeCount, commentIds()]).toEqual([3, ['missed']]);
});

test('a slow reply does not undo a like that overtook it', async () => {
  held.delayMs = 500;
  line.emit({type: 'ready'});
  await wait(100);
  held.likeCount = 1;
  line.emit({type: 'likes', likeCount: 1});
  await wait(2000);
  expect(shown().data.likeCount).toBe(1);
});

test('pauses double up to half a minute, and start over once the line holds', async () => {
  const pauseAfterDrop = async () => {
    const droppedAt = Date.now();
    line.drop();
    await wait(30_000);
    return line.lines.at(-1).openedAt - droppedAt;
  };
  held.failure = 'offline';
  for (const longest of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const pause = await pauseAfterDrop();
    expect(pause).toBeGreaterThanOrEqual(longest / 2);
    expect(pause).toBeLessThanOrEqual(longest);
  }
  expect(shown()).toMatchObject({error: 'offline', data: {id}});
  line.emit({type: 'ready'}, {type: 'beat'});
  expect(await pauseAfterDrop()).toBeLessThanOrEqual(1000);
});

test('a line that falls silent is replaced, and one that beats is not', async () => {
  for (let beat = 0; beat < 4; beat++) {
    await wait(25_000);
    line.emit({type: 'beat'});
  }
  expect(line.lines).toHaveLength(1);
  await wait(52_000);
  expect(line.lines).toHaveLength(2);
});

test('a post that was hidden during a drop says so, and is not asked for again', async () => {
  held.failure = 'postGone';
  line.drop();
  await wait(120_000);
  expect([shown().error, line.lines.length]).toEqual(['postGone', 1]);
});

test('closing the post ends its line and its retries', async () => {
  line.drop();
  stop();
  await wait(120_000);
  expect(line.lines).toMatchObject([{closed: true}]);
});
