import { shippedHelp } from '../../../contract/help/shipped';
import { createTopicSearch } from './search';

const search = createTopicSearch(shippedHelp.topics);
const find = (query, category = null) =>
  search(query, category).map(topic => topic.id);

test.each(['WiFi', 'wi-fi', 'WI FI', 'wi‑fi', 'WLAN', 'w-lan', 'wífì'])(
  '%s means wifi',
  spelling => {
    expect(find(`${spelling} password`)).toEqual([
      'wifi_password',
      'guest_wifi',
    ]);
  },
);

test.each([
  ['dial', 'no_dial_tone'],
  ['my internet is very slow!', 'slow_connection'],
  ['NEIGHBORS', 'neighbours_offline'],
  ['printer', 'some_devices_lost_wifi'],
  ['router’s lights', 'router_dark'],
  ['factory reset', 'restart_router'],
])('"%s" finds %s first', (query, id) => {
  expect(find(query)[0]).toBe(id);
});

test('accents in a topic are forgiven too', () => {
  const topic = { ...shippedHelp.topics[0], title: 'Café' };
  expect(createTopicSearch([topic])('cafe', null)).toEqual([topic]);
});

test('a blank search lists all of a category, and nonsense lists nothing', () => {
  expect(find('  ')).toHaveLength(shippedHelp.topics.length);
  expect(find('', 'phone')).toContain('no_dial_tone');
  expect(find('', 'phone')).not.toContain('no_internet');
  expect(find('zzz .* [')).toEqual([]);
});
