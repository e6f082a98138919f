import Papa from 'papaparse';

import {buildSiteReport} from '@domain/siteReport';
import {createI18n} from '@i18n';

import {buildLight, buildSnapshot} from '../../../../test/helpers/builders';
import {buildReportCsv} from './reportCsv';
import {buildReportHtml} from './reportHtml';

const {t} = createI18n();

function buildReport(...overrides) {
  return buildSiteReport({
    site: '<i>Park',
    lights: overrides.map(values => buildLight(values)),
  });
}

function readCsvRows(report) {
  return Papa.parse(buildReportCsv(t, report), {header: true}).data;
}

describe('site report', () => {
  it('flags lights that differ from the most common settings', () => {
    const report = buildReport(
      {lastKnownSettings: buildSnapshot({motionHoldSec: 90})},
      {},
      {},
      {lastKnownSettings: null},
    );

    expect(
      readCsvRows(report).map(row => row['Compared with the site']),
    ).toEqual(['Differs: Motion', 'Matches', 'Matches', 'Settings not read']);
  });

  it('lists the identity and settings of a light', () => {
    expect(readCsvRows(buildReport({}))[0]).toMatchObject({
      Model: 'M3 Street',
      Serial: '24100417',
      Firmware: 'v2.3.0',
      Profile: 'Preset 1, Dusk to dawn',
      'Hold time (s)': '60',
      'Last read': expect.stringMatching(/^2027-01-0/),
    });
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['1-2', "'1-2"],
    ['<b>', '<b>'],
    ['a,"b"', 'a,"b"'],
    ['Pôle 北', 'Pôle 北'],
  ])('keeps the nickname %s as text in the CSV', (nickname, expectedCell) => {
    expect(readCsvRows(buildReport({nickname}))[0].Light).toBe(expectedCell);
  });

  it('starts the CSV with a byte-order mark', () => {
    expect(buildReportCsv(t, buildReport({}))[0]).toBe('\uFEFF');
  });

  it('escapes markup in the HTML', () => {
    const html = buildReportHtml(t, buildReport({nickname: '<i>Pôle 北'}));

    expect(html).toContain('&lt;i&gt;Pôle 北');
    expect(html).not.toContain('<i>');
  });
});
