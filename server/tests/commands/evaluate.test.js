import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { runScript } from '../support/childProcess.js';
import { JPEG } from '../support/images.js';
import {
  respondWithAnalysis,
  respondWithError,
  startMockProvider,
} from '../support/mockProvider.js';

const HEADER = 'photo,bump_type,severity,see_professional,not_skin,skin_tone';

async function runEvaluation({ rows, responder = respondWithAnalysis(), photo = JPEG }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dapple-evaluation-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'photo'), photo);
  await writeFile(path.join(directory, 'labels.csv'), [HEADER, ...rows].join('\n'));
  const provider = await startMockProvider([responder]);
  const settings = { ...provider.settings, INIT_CWD: directory };
  return { provider, ...(await runScript(['evaluation/index.js', 'labels.csv'], settings)) };
}

test('reports the results after the safety rules, overall and by skin tone', async () => {
  const { stdout } = await runEvaluation({
    rows: ['photo,Papule,mild,yes,no,II', 'photo,Boil,severe,no,no,VI'],
    responder: respondWithAnalysis({ summary: 'Slight bleeding.', seeProfessional: false }),
  });

  expect(stdout.split('\n').map((line) => line.split(/ {2,}/))).toEqual(
    expect.arrayContaining([
      ['Metric', 'Overall', 'Tone II', 'Tone VI'],
      ['Type agreement', '50.0% (1/2)', '100.0% (1/1)', '0.0% (0/1)'],
      ['Referral sensitivity', '100.0% (1/1)', '100.0% (1/1)', 'n/a'],
      ['Input tokens per photo', '900', '900', '900'],
    ]),
  );
});

test('prints progress for each photo', async () => {
  const { stderr } = await runEvaluation({ rows: ['photo,Papule', 'photo,Boil'] });

  expect(stderr).toContain('[2/2] photo: Inflamed papule, mild');
});

test('sends a large PNG as a JPEG of 1024 px', async () => {
  const photo = await sharp(JPEG).resize(2048, 1024).png().toBuffer();

  const { provider } = await runEvaluation({ rows: ['photo,Papule'], photo });

  const { url } = provider.requests[0].body.messages[1].content[1].image_url;
  const metadata = await sharp(Buffer.from(url.split(',')[1], 'base64')).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1024, height: 512 });
});

test('stops before any request when a photo is missing', async () => {
  const result = await runEvaluation({ rows: ['photo,Papule', 'absent.jpg,Boil'] });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Line 3: cannot read "absent.jpg"'),
    provider: { requests: [] },
  });
});

test('fails without a report when every request fails', async () => {
  const result = await runEvaluation({ rows: ['photo,Papule'], responder: respondWithError(401) });

  expect(result).toMatchObject({ exitCode: 1, stdout: '', stderr: expect.stringContaining('401') });
});
