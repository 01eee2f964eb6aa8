const { createTransformer: createSwc } = require('@swc/jest');
const { createTransformer: createBabel } = require('babel-jest');

// Worklets, Expo's inlined settings and native components come about only through Babel's plugins.
const NEEDS_BABEL = /from ['"]react-native-reanimated['"]|process\.env\.EXPO_|codegenNative/;

function swcFor(parser) {
  const transform = { useDefineForClassFields: false, react: { runtime: 'automatic' } };
  return createSwc({ swcrc: false, jsc: { target: 'es2022', parser, transform } });
}

const typeScript = swcFor({ syntax: 'typescript' });
const flow = swcFor({ syntax: 'flow', jsx: true, all: true, enums: true, components: true });
const javaScript = swcFor({ syntax: 'ecmascript', jsx: true });

/** Compiles for Jest with SWC wherever that will do, since Babel takes thirty times as long. */
exports.createTransformer = (babelOptions) => {
  const babel = createBabel(babelOptions);

  function compilerOf(source, file) {
    if (NEEDS_BABEL.test(source)) return babel;
    if (/\.tsx?$/.test(file)) return typeScript;
    return source.includes('@flow') ? flow : javaScript;
  }

  return {
    getCacheKey: (source, file, options) => compilerOf(source, file).getCacheKey(source, file, options),
    process: (source, file, options) => compilerOf(source, file).process(source, file, options),
  };
};
