import 'react-native';

declare module 'react-native' {
  interface FlatListProps<ItemT> {
    /** Renders a row again only when its item changes. Missing from the types. */
    strictMode?: boolean;
  }
}
