import { createDevice, exportRecords } from './support/device';
import { createBump, createScan } from './support/records';

const RECORDS = {
  bumps: [createBump()],
  scans: Array.from({ length: 200 }, (_, index) =>
    createScan({ id: `scan-${index}`, photo: Buffer.alloc(2000) }),
  ),
};

async function prepareExport() {
  const device = await createDevice(RECORDS);
  return { device, transfer: device.backup.exportBackup };
}

async function prepareImport() {
  const archive = await exportRecords(RECORDS);
  const device = await createDevice();
  return { device, transfer: (options) => device.importBytes(archive, options) };
}

describe.each([
  ['export', prepareExport],
  ['import', prepareImport],
])('%s', (_, prepareTransfer) => {
  test('reports rising whole percents from 0 to 1', async () => {
    const { transfer } = await prepareTransfer();
    const fractions = [];

    await transfer({ onProgress: (fraction) => fractions.push(fraction) });

    const wholePercents = Array.from({ length: 101 }, (_, percent) => percent / 100);
    expect(fractions).toEqual(wholePercents.filter((fraction) => fractions.includes(fraction)));
    expect(fractions).toEqual(expect.arrayContaining([0, 0.5, 1]));
  });

  test('yields to the event loop, so that a tap can abort it', async () => {
    const { device, transfer } = await prepareTransfer();
    let time = 0;
    device.clock.getNow = () => new Date((time += 10));
    const abortController = new AbortController();
    const onProgress = (fraction) => {
      if (fraction === 0.5) setTimeout(() => abortController.abort(), 0);
    };

    await expect(transfer({ onProgress, signal: abortController.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});
