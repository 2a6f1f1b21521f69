import { parseBackup, serializeBackup } from './backupFormat';
import { buildHistory, catchRefusal } from '../../test/fixtures/builders';

const HISTORIES = [
  buildHistory({ id: 'a', label: 'İpek', notes: 'Line 1\nLine 2' }, [{}]),
  buildHistory({ id: 'b' }, [{ creatinineMgDl: 2.5 }]),
];

let backupText: string;

beforeAll(async () => {
  backupText = await serializeBackup(HISTORIES);
});

describe('serializeBackup', () => {
  it('writes one versioned JSON document', () => {
    expect(JSON.parse(backupText)).toEqual({
      format: 'glomera-backup',
      schemaVersion: 1,
      createdAt: expect.any(String),
      individuals: HISTORIES,
    });
  });

  it('writes a readable file without individuals', async () => {
    expect(await parseBackup(await serializeBackup([]))).toEqual([]);
  });
});

describe('parseBackup', () => {
  it.each<[string, (text: string) => string]>([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['escaped letters', (text) => text.replace('İ', '\\u0130')],
    ['unknown properties', (text) => text.replaceAll('"sex"', '"comment":"x","sex"')],
  ])('reads the same data from a file with %s', async (_, rewriteText) => {
    expect(await parseBackup(rewriteText(backupText))).toEqual(HISTORIES);
  });

  it('refuses a file truncated at any position', async () => {
    for (let length = 0; length < backupText.trimEnd().length; length += 1) {
      expect(await catchRefusal(() => parseBackup(backupText.slice(0, length)))).toEqual({
        reason: 'backupNotJson',
      });
    }
  });

  it.each(['null', '[]', '{}', '{"format":"other","schemaVersion":1,"individuals":[]}'])(
    'refuses %s as not a backup',
    async (text) => {
      expect(await catchRefusal(() => parseBackup(text))).toEqual({ reason: 'notABackup' });
    },
  );

  it('refuses a newer version whatever its content', async () => {
    expect(
      await catchRefusal(() => parseBackup('{"format":"glomera-backup","schemaVersion":2}')),
    ).toEqual({ reason: 'backupVersion' });
  });

  it.each([
    ['"individuals"', '"people"', 'individuals'],
    ['"label":"İpek"', '"label":""', 'individuals.0.individual.label'],
    ['"id":"a"', '"id":"a/b"', 'individuals.0.individual.id'],
    ['"date":"2026-03-01"', '"date":"01/03/2026"', 'individuals.0.measurements.0.date'],
    ['"individualId":"b"', '"individualId":"a"', 'individuals.1.measurements'],
    [
      '"creatinineMgDl":2.5',
      '"creatinineMgDl":221',
      'individuals.1.measurements.0.inputs.creatinineMgDl',
    ],
    [
      '"creatinineMgDl":2.5',
      '"creatinineMgDl":"2,5"',
      'individuals.1.measurements.0.inputs.creatinineMgDl',
    ],
    ['"creatinineMgDl":2.5', '"creatinineMgDl":null', 'individuals.1.measurements.0.inputs'],
  ])('refuses %s changed to %s and names the path', async (original, replacement, path) => {
    expect(
      await catchRefusal(() => parseBackup(backupText.replace(original, replacement))),
    ).toEqual({ reason: 'backupInvalid', path });
  });

  it('refuses a repeated individual id', async () => {
    const text = await serializeBackup([buildHistory({ id: 'a' }), buildHistory({ id: 'a' })]);
    expect(await catchRefusal(() => parseBackup(text))).toEqual({
      reason: 'backupInvalid',
      path: 'individuals.1.individual.id',
    });
  });
});

it('refuses a text above 64 MB before parsing it', async () => {
  await expect(parseBackup(' '.repeat(64 * 1024 * 1024 + 1))).rejects.toMatchObject({
    refusal: { reason: 'backupTooLarge' },
  });
});
