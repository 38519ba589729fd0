import {boolean, integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {experienceLevels, tipTags} from '../../models';
import {userReference} from '../accounts/schema';

export const tips = pgTable('tips', {
  id: text().primaryKey(),
  /** Among tips that rank alike. The maker's are 0, and so come first. */
  position: integer().notNull().default(0),
  level: text({enum: experienceLevels}).notNull(),
  tags: text({enum: tipTags}).array().notNull(),
  text: text(),
});

export const tipFeedback = pgTable(
  'tip_feedback',
  {
    userId: userReference(),
    tipId: text()
      .notNull()
      .references(() => tips.id, {onDelete: 'cascade'}),
    helpful: boolean(),
    dismissed: boolean().notNull().default(false),
  },
  table => [primaryKey({columns: [table.userId, table.tipId]})],
);
