const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');
const {handlePdfRequest} = require('./pdf/handlePdfRequest');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);
const API_PORT = Number(process.env.API_PORT ?? 3000);

// Libraries require these inside try/catch, and the app does not install them.
const OPTIONAL_PACKAGES = [
  '@expo/vector-icons',
  '@react-native-vector-icons/get-image',
  'expo-font',
  'react-native-reanimated',
  'react-native-vector-icons',
  'react-native-worklets',
];

module.exports = {
  mode: 'development',
  context: ROOT_DIRECTORY,
  entry: './dev/index.js',
  output: {path: path.join(ROOT_DIRECTORY, 'build/preview'), publicPath: '/'},
  devtool: 'cheap-module-source-map',
  // One cache per port, because the browser tests run their own server beside `npm run dev`.
  cache: {
    type: 'filesystem',
    name: `preview-${PREVIEW_PORT}`,
    buildDependencies: {config: [__filename, path.join(ROOT_DIRECTORY, 'babel.config.js')]},
  },
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Only libraries have `.web.js` files.
    extensions: ['.web.js', '.js', '.json'],
  },
  module: {
    rules: [
      // React Native libraries publish ES modules that omit file extensions and call `require`.
      {test: /\.js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
      {test: /\.js$/, exclude: /node_modules/, loader: 'babel-loader'},
      // The stack checks at run time whether React Native still exports InteractionManager.
      {test: /@react-navigation[\\/]stack[\\/].*InteractionManager\.js$/, parser: {exportsPresence: false}},
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [new HtmlWebpackPlugin({template: './dev/preview/index.html'}), new DefinePlugin({__DEV__: true})],
  ignoreWarnings: OPTIONAL_PACKAGES.map((name) => new RegExp(`Can't resolve '${name}`)),
  stats: 'minimal',
  devServer: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    hot: false,
    static: false,
    // An overlay for run-time errors would cover the app's own error screen.
    client: {overlay: {errors: true, warnings: false, runtimeErrors: false}},
    proxy: [{context: ['/api'], target: `http://127.0.0.1:${API_PORT}`, pathRewrite: {'^/api': ''}}],
    setupMiddlewares: (middlewares) => [...middlewares, {name: 'pdf', path: '/pdf', middleware: handlePdfRequest}],
  },
};
