import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../contexts/ThemeContext';
import { DappleApp } from '../DappleApp';
import { createDevServices } from './createDevServices';
import { DevOverlay } from './menu/DevOverlay';

export function DevApp() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    createDevServices().then(setServices);
  }, []);

  if (!services) return null;
  return (
    <View style={styles.container}>
      <DappleApp services={services} />
      <ThemeProvider>
        <DevOverlay services={services} />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
