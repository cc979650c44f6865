import * as Calendar from 'expo-calendar';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ImportPlatform } from '@/services/importing/platform';

export const importPlatform: ImportPlatform = {
  calendar: {
    getCalendarPermissions: () => Calendar.getCalendarPermissions(),
    requestCalendarPermissions: () => Calendar.requestCalendarPermissions(),
    // Without a type, iOS demands access to reminders too.
    getCalendars: () => Calendar.getCalendars(Calendar.EntityTypes.EVENT),
    listEvents: Calendar.listEvents,
  },
  files: {
    async pick() {
      // No type filter: Android's file providers often list an .ics file as plain bytes.
      const { assets } = await getDocumentAsync();
      if (!assets) return undefined;
      const file = new File(assets[0].uri);
      return { name: assets[0].name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
    },
    async share({ name, mimeType, text }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  },
};
