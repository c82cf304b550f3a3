import { Directory } from 'expo-file-system';
import { StoredValue } from '../../model/stored-value';
import { SNAPSHOT_FORMAT } from '../../widgets/snapshot-schema';
import { createFileStorage } from '../storage/file-storage';
import type { WidgetService } from './types';
import { UnusedLayout } from './UnusedLayout';

/** The widget's `name` in app.json and its `kind` in DeparturesWidget.swift. */
const WIDGET_KIND = 'DeparturesWidget';

export const deviceWidgets: WidgetService = {
  async publish(snapshot) {
    const { createWidget, widgetsDirectory } = await import('expo-widgets');
    const appGroupStorage = createFileStorage(new Directory(widgetsDirectory));
    new StoredValue(appGroupStorage, SNAPSHOT_FORMAT).write(snapshot);
    createWidget(WIDGET_KIND, UnusedLayout).reload();
  },
};
