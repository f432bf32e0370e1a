import { createElement } from 'react';
import { View } from 'react-native';

/** Keeps its props, so that a test can read them and play the page's part. */
export const WebView = (props) => createElement(View, { testID: 'web view', ...props });
