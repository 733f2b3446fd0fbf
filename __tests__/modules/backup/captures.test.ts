import { parseBackup } from '../../../src/modules/backup/fileFormat';
import { matchResponseSchema } from '../../../src/modules/matches/schema/match';
import { mergeStorefront } from '../../../src/modules/shop/rotation';
import { storefrontSchema } from '../../../src/modules/shop/schema/storefront';
import {
  describeWithCaptures,
  listCaptures,
  readCapture,
} from '../../support/captures';
import { createAccountBackup, createBackup } from './fixtures';

const roundTripAccount = fields =>
  parseBackup(JSON.stringify(createBackup([createAccountBackup(fields)])))
    .accounts[0];

describeWithCaptures('a backup accepts the publisher’s real data', () => {
  test.each(listCaptures('publisher/match-details'))(
    'the match in %s',
    file => {
      const matches = [{ match: matchResponseSchema.parse(readCapture(file)) }];

      expect(roundTripAccount({ matches }).matches).toEqual(matches);
    },
  );

  test.each(listCaptures('publisher/storefront'))('the shop in %s', file => {
    const storefront = storefrontSchema.parse(readCapture(file));
    const snapshots = [mergeStorefront(null, storefront, Date.now()).snapshot];

    expect(roundTripAccount({ snapshots }).snapshots).toEqual(snapshots);
  });
});
