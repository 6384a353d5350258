// Brings dist/web up to date. --quick leaves out the compressed twins.
import {parseArgs} from 'node:util';
import {buildWeb} from './lib/webBuild.js';

const {values} = parseArgs({options: {quick: {type: 'boolean'}}});
await buildWeb({compress: !values.quick});
console.error('The browser build in dist/web is up to date.');
