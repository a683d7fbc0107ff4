import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <DevOverlay services={services} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
