import 'react-native';

// FlatList implements this prop, but its TypeScript definition omits it.
declare module 'react-native' {
  interface FlatListProps<ItemT> {
    /** Keeps the mounted rows from rendering again each time that scrolling mounts more. */
    strictMode?: boolean;
  }
}
