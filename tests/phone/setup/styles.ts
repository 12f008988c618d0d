// Stands in for global.css, with what compileStyles.js made of it.
import { readFileSync } from 'node:fs';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import 'react-native-css-interop/dist/runtime/components';

injectData(JSON.parse(readFileSync('.cache/phone-styles.json', 'utf8')));
