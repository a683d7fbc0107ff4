import { shareAsync } from 'expo-sharing';

const FILE_TYPES = {
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const sharing = {
  shareFile: (uri, extension) => shareAsync(uri, FILE_TYPES[extension]),
};
