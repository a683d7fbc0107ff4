import { createApiClient } from './apiClient';
import { createAppLockService } from './appLockService';
import { createAppStateStore } from './appStateStore';
import { createBackupService } from './backup/backupService';
import { createChatService } from './chatService';
import { createDataEraser } from './dataEraser';
import { createDatabase } from './database/database';
import { createEntitlementService } from './entitlementService';
import { createExportService } from './exportService';
import { createLauncher } from './launcher';
import { createLinkService } from './linkService';
import { createPhotoEncoder } from './photoEncoder';
import { createPhotoStore } from './photoStore';
import { createReminderService } from './reminderService';
import { createReportService } from './report/reportService';
import { createAnalysisQueue } from './scans/analysisQueue';
import { createCaptureService } from './scans/captureService';
import { createScanEditor } from './scans/scanEditor';
import { createScanReader } from './scans/scanReader';
import { createTemporaryFiles } from './temporaryFiles';

/**
 * Builds the app's services on `platform`, the device capabilities that `createPlatform` lists.
 * Each factory takes what it needs from the services before it.
 */
export function createServices(platform) {
  const services = { ...platform };
  services.database = createDatabase(services);
  services.appState = createAppStateStore(services);
  services.appLock = createAppLockService(services);
  services.links = createLinkService(services);
  services.entitlement = createEntitlementService(services);
  services.apiClient = createApiClient(services);
  services.photoStore = createPhotoStore(services);
  services.photoEncoder = createPhotoEncoder(services);
  services.temporaryFiles = createTemporaryFiles(services);
  services.analysisQueue = createAnalysisQueue(services);
  services.capture = createCaptureService(services);
  services.scanReader = createScanReader(services);
  services.scanEditor = createScanEditor(services);
  services.chat = createChatService(services);
  services.reminders = createReminderService(services);
  services.exporter = createExportService(services);
  services.report = createReportService(services);
  services.backup = createBackupService(services);
  services.dataEraser = createDataEraser(services);
  services.launcher = createLauncher(services);
  return services;
}
