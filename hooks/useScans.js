import { useStore } from 'zustand';
import { useEntitlement } from '../contexts/EntitlementContext';
import { useServices } from '../contexts/ServicesContext';
import { getScanPhase } from '../domain/scanStatus';
import { useLocalListQuery, useLocalQuery } from './useLocalQuery';

const HOME_SCAN_COUNT = 3;

/** The entitlement is part of the key, so that a lapse removes unlocked content at once. */
function useScanQuery(key, read) {
  const { scanReader } = useServices();
  return useLocalQuery([...key, useEntitlement()], () => read(scanReader));
}

function useScanListQuery(key, read) {
  const { scanReader } = useServices();
  return useLocalListQuery([...key, useEntitlement()], (page) => read(scanReader, page));
}

export function useScan(scanId) {
  return useScanQuery(['scan', scanId], (reader) => (scanId ? reader.getScan(scanId) : null));
}

export function useLatestScans() {
  return useScanQuery(['latestScans'], (reader) =>
    reader.listLatestScans({ offset: 0, limit: HOME_SCAN_COUNT }),
  );
}

export function useHistoryScans(severity) {
  return useScanListQuery(['history', severity], (reader, page) =>
    reader.listHistoryScans(severity, page),
  );
}

export function useAnalyzedScans() {
  return useScanListQuery(['analyzedScans'], (reader, page) => reader.listAnalyzedScans(page));
}

export function useBumpScans(bumpId) {
  return useScanListQuery(['bumpScans', bumpId], (reader, page) =>
    reader.listBumpScans(bumpId, page),
  );
}

export function useBumpOverview(bumpId) {
  return useScanQuery(['bumpOverview', bumpId], (reader) => reader.getBumpOverview(bumpId));
}

export function useOverlayPhotoUri(bumpId) {
  return useScanQuery(['overlayPhoto', bumpId], (reader) => reader.getOverlayPhotoUri(bumpId));
}

export function useAllowance() {
  return useScanQuery(['allowance'], (reader) => reader.getAllowance());
}

export function useBump(bumpId) {
  return useScanQuery(['bump', bumpId], (reader) => (bumpId ? reader.getBump(bumpId) : null));
}

export function useBumps() {
  return useScanListQuery(['bumps'], (reader, page) => reader.listBumps(page));
}

export function useRecordCounts() {
  return useScanQuery(['recordCounts'], (reader) => reader.countRecords());
}

export function useScanPhase(scan) {
  const { launcher } = useServices();
  const isOnline = useStore(launcher.store, (state) => state.isOnline);
  const canAnalyze = useAllowance().data?.canAnalyze ?? true;
  return getScanPhase(scan, { isOnline, canAnalyze });
}
