import { planLineupFill } from '../../../model/bands/planLineupFill';
import { buildUpsert, type Change } from '../../../model/sync/change';
import { buildInvitation, buildNewShow } from '../../support/changes';
import { createLocalRecords } from '../../support/localRecords';

const show = buildNewShow();
const showId = show.recordId;

/** Plans a fill, after `changes`, from a band of Dana (its payer) and Marcus. */
function planFill(...changes: Change[]) {
  const local = createLocalRecords();
  local.saveChanges(
    show,
    buildUpsert('band', 'trio', { name: 'Trio' }),
    buildUpsert('bandMember', 'dana-member', {
      bandId: 'trio',
      userId: 'dana',
      name: 'Dana',
      paymentRole: 'payer',
    }),
    buildUpsert('bandMember', 'marcus-member', {
      bandId: 'trio',
      userId: 'marcus',
      name: 'Marcus',
    }),
    ...changes,
  );
  return planLineupFill(local.getTables(), 'trio', showId);
}

test.each(['invited', 'confirmed', 'declined'] as const)(
  'a player whose slot is %s is not invited again',
  status => {
    const { players } = planFill(buildInvitation(showId, 'dana', { status }));

    expect(players).toMatchObject([{ name: 'Marcus' }]);
  },
);

test('a player who was removed from the show is invited again', () => {
  const { players } = planFill(
    buildInvitation(showId, 'dana', { status: 'removed' }),
  );

  expect(players).toMatchObject([{ name: 'Dana' }, { name: 'Marcus' }]);
});

test('a player who left the band is skipped', () => {
  const { players } = planFill(
    buildUpsert('bandMember', 'dana-member', { status: 'declined' }),
  );

  expect(players).toMatchObject([{ name: 'Marcus' }]);
});

test('the band’s payer is paid by the leader when the show has a payer', () => {
  const { changes } = planFill(
    buildInvitation(showId, 'theo', { paymentRole: 'payer' }),
  );

  expect(changes[0].fields).toMatchObject({
    name: 'Dana',
    paymentRole: 'paidByLeader',
  });
});
