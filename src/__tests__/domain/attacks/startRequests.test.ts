import { buildAttack } from '../../../../test/builders';
import { resolveStartRequest } from '../../../domain/attacks/startRequests';

const toInstant = (time) => `2026-06-30T${time}:00+02:00`;

function buildClosedAttack(id, startTime, endTime) {
  return buildAttack({ id, startAt: toInstant(startTime), endAt: endTime && toInstant(endTime) });
}

function resolveTap(time, attacks) {
  return resolveStartRequest({ id: 'tap', requestedAt: toInstant(time), source: 'watch' }, attacks);
}

const OPEN_ATTACK = buildAttack({ id: 'open', startAt: toInstant('12:00'), status: 'open' });

it.each([
  ['07:59', 'askUser'],
  ['08:00', 'moveStart'],
  ['12:00', 'merge'],
  ['16:00', 'merge'],
  ['16:01', 'askUser'],
])('with an attack open since 12:00, resolves a tap at %s as %s', (time, action) => {
  expect(resolveTap(time, [OPEN_ATTACK])).toEqual({ action, attack: OPEN_ATTACK });
});

it.each([
  ['07:59', 'create', { id: 'tap', status: 'closed', endAt: null }],
  ['08:00', 'moveStart', { id: 'closed' }],
  ['13:59', 'merge', { id: 'closed' }],
  ['14:00', 'create', { id: 'tap', status: 'open' }],
])('with an attack from 12:00 to 14:00, resolves a tap at %s as %s', (time, action, attack) => {
  const attacks = [buildClosedAttack('closed', '12:00', '14:00')];

  expect(resolveTap(time, attacks)).toMatchObject({ action, attack });
});

it.each([
  ['16:00', 'askUser'],
  ['16:01', 'create'],
])('with an attack from 12:00 to an unknown end, resolves a tap at %s as %s', (time, action) => {
  expect(resolveTap(time, [buildClosedAttack('closed', '12:00', null)]).action).toBe(action);
});

it('never moves the start of an attack across another attack', () => {
  const attacks = [OPEN_ATTACK, buildClosedAttack('closed', '10:30', '11:00')];

  expect(resolveTap('10:00', attacks)).toMatchObject({
    action: 'moveStart',
    attack: { id: 'closed' },
  });
});
