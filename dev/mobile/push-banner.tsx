import Constants from 'expo-constants';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, TouchableOpacity, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { PushBannerState } from './dev-push-service';

const DISPLAY_DURATION_MS = 10_000;
const TOP_BAR_HEIGHT = 64;

// The banner imitates the operating system, so it does not use the app's theme.
const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: Constants.statusBarHeight + TOP_BAR_HEIGHT + 8,
    left: 8,
    right: 8,
    maxWidth: 420,
    flexDirection: 'row',
    borderRadius: 18,
    backgroundColor: '#f2f2f7',
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.35)',
  },
  content: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: 16 },
  dismissButton: { width: 48, alignItems: 'center', justifyContent: 'center' },
  source: { fontSize: 12, color: '#55555a' },
  title: { fontSize: 15, fontWeight: '600', color: '#1c1c1e' },
  body: { fontSize: 15, color: '#1c1c1e' },
});

export function PushBanner({ store }: { store: StoreApi<PushBannerState> }): ReactElement | null {
  const { banner } = useStore(store);

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => store.setState({ banner: null }), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, store]);

  function hideBanner(): void {
    store.setState({ banner: null });
  }

  function openPush(): void {
    hideBanner();
    banner?.onPress();
  }

  if (!banner) return null;
  return (
    <View role="alert" aria-label="Push notification" style={styles.banner}>
      <TouchableOpacity role="button" onPress={openPush} style={styles.content}>
        <Text style={styles.source}>Berthbook · simulated push</Text>
        <Text style={styles.title}>{banner.title}</Text>
        <Text style={styles.body}>{banner.body}</Text>
      </TouchableOpacity>
      <TouchableOpacity role="button" aria-label="Dismiss" onPress={hideBanner} style={styles.dismissButton}>
        <Text style={styles.body}>✕</Text>
      </TouchableOpacity>
    </View>
  );
}
