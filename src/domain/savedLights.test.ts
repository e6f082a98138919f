import {buildLight} from '../../test/helpers/builders';
import {formatSerialTail} from './light';
import {groupLightsBySite, searchSiteGroups} from './savedLights';

function listNicknames(groups) {
  return groups.flatMap(({lights}) => lights.map(({nickname}) => nickname));
}

describe('groupLightsBySite', () => {
  it('sorts numbers in names by value', () => {
    const lights = ['Pole 10', 'pole 9', 'Pole 2'].map(nickname =>
      buildLight({nickname}),
    );

    expect(listNicknames(groupLightsBySite(lights))).toEqual([
      'Pole 2',
      'pole 9',
      'Pole 10',
    ]);
  });

  it('merges site labels that differ in letter case or spacing', () => {
    const lights = ['Riverside Park', 'riverside  park'].map(site =>
      buildLight({site}),
    );

    expect(groupLightsBySite(lights)).toHaveLength(1);
  });

  it('puts lights without a site last', () => {
    const lights = ['', 'Zoo', 'Harbour'].map(site => buildLight({site}));

    expect(groupLightsBySite(lights).map(({site}) => site)).toEqual([
      'Harbour',
      'Zoo',
      '',
    ]);
  });
});

describe('searchSiteGroups', () => {
  const groups = groupLightsBySite([
    buildLight({nickname: 'Pôle nord', site: 'Riverside'}),
    buildLight({
      nickname: 'Ramp',
      site: 'Harbour',
      model: 'M5',
      serial: '24101186',
    }),
  ]);

  it.each(['  POLE ', 'riverside nord', '0417', 'street'])(
    'matches the query %j',
    query => {
      expect(listNicknames(searchSiteGroups(groups, query))).toEqual([
        'Pôle nord',
      ]);
    },
  );
});

describe('formatSerialTail', () => {
  const light = buildLight();

  it('lengthens a tail that another light of the model shares', () => {
    expect(
      formatSerialTail(light, [light, buildLight({serial: '24200417'})]),
    ).toBe('…100417');
  });

  it('keeps four digits if only another model shares them', () => {
    expect(formatSerialTail(light, [light, buildLight({model: 'M1'})])).toBe(
      '…0417',
    );
  });
});
