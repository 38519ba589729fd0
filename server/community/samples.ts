import {blankDive} from '../../diving';
import {deviceModels, type Dive} from '../../models';
import {derivedId} from '../../protocol';
import {users} from '../accounts/schema';
import {dayMs} from '../accounts/sessions';
import {offers} from '../benefits/schema';
import type {Context} from '../context';
import {shops} from '../people/schema';
import {posts} from '../posts/schema';
import {spots} from '../spots/schema';
import {dives} from '../sync/schema';

const idOf = (name: string): string => derivedId('sample', name);
const diverId = idOf('diver');
const shopId = idOf('shop');

const reef = {
  id: idOf('reef'),
  name: 'Sample reef',
  lat: 27.2,
  lng: 34.1,
  depthMinM: 5,
  depthMaxM: 28,
  description:
    'A sample spot: a coral wall with a sheltered plateau for the safety stop.',
};
const wreck = {
  id: idOf('wreck'),
  name: 'Sample wreck',
  lat: 42.9,
  lng: 6.3,
  depthMinM: 24,
  depthMaxM: 42,
  description:
    'A sample spot: an upright freighter, with a current that can be strong.',
};

const sampleDive = (start: Date): Dive => ({
  ...blankDive,
  id: idOf('dive'),
  ownerId: diverId,
  updatedAt: start.toISOString(),
  startAt: `${start.toISOString().slice(0, 10)}T09:30:00`,
  durationSec: 52 * 60,
  maxDepthM: 24,
  minTempC: 25,
  siteId: reef.id,
  siteName: reef.name,
  gases: [{o2: 32, he: 0, role: 'bottom'}],
  visibilityM: 25,
  shopId,
  privacy: 'public',
  outlineM: [0, 14, 24, 23, 21, 18, 16, 13, 11, 8, 5, 5, 0],
});

const samplePosts = [
  {
    kind: 'news',
    text: 'Sample news: the maker’s announcements appear in this tab.',
  },
  {
    kind: 'tip',
    authorId: diverId,
    spotId: wreck.id,
    text: 'Sample tip: go down the line, and start at the bow while the current is slack.',
  },
  {
    kind: 'spot',
    authorId: shopId,
    spotId: reef.id,
    text: 'Sample update: a calm sea and clear water on the wall this morning.',
  },
  {
    kind: 'story',
    authorId: diverId,
    spotId: reef.id,
    diveId: idOf('dive'),
    text: 'Sample story: a turtle kept us company all the way up the wall.',
  },
] as const;

/** Runs at every start of the demo. It adds the samples once, and keeps the offer valid. */
export const seedSamples = ({db, now}: Context): Promise<void> =>
  db.transaction(async tx => {
    const inDays = (days: number) => new Date(now().getTime() + days * dayMs);
    const offer = {
      id: idOf('offer'),
      title: 'Sample offer',
      body: 'A free screen protector with your next service.',
      validUntil: inDays(90).toISOString().slice(0, 10),
      deviceModels: [...deviceModels],
    };
    await tx
      .insert(offers)
      .values(offer)
      .onConflictDoUpdate({target: offers.id, set: offer});

    const person = {
      onboarded: true,
      experienceLevel: 'advanced',
      certCount: 4,
    } as const;
    const fresh = await tx
      .insert(users)
      .values([
        {...person, id: diverId, displayName: 'Sample diver'},
        {
          ...person,
          id: shopId,
          displayName: 'Sample shop',
          accountType: 'shop',
        },
      ])
      .onConflictDoNothing()
      .returning();
    if (fresh.length === 0) {
      return;
    }
    await tx.insert(shops).values({
      userId: shopId,
      name: 'Sample shop',
      lat: 35.9,
      lng: 14.4,
      services: ['Boat trips', 'Nitrox fills', 'Rental gear'],
    });
    await tx.insert(spots).values([reef, wreck]);
    const record = sampleDive(inDays(-2));
    await tx.insert(dives).values({...record, record});
    await tx.insert(posts).values(
      samplePosts.map((post, index) => ({
        ...post,
        id: idOf(`post ${index}`),
        createdAt: inDays((index - samplePosts.length) / 3).toISOString(),
      })),
    );
  });
