let sqlJs;
let skia;

exports.loadSqlJs = () => {
  sqlJs ??= require('sql.js')();
  return sqlJs;
};

exports.loadSkia = () => {
  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  skia ??= require('canvaskit-wasm/bin/full/canvaskit')().then(JsiSkApi);
  return skia;
};
