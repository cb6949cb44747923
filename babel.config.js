const { BUILD_VARIABLE_NAMES } = require('./src/native/buildVariables');

/** Replaces `process.env.<build variable>` with its value at bundle time. */
const inlineBuildVariables = ({ types }) => ({
  visitor: {
    MemberExpression(path) {
      const name = path.node.property.name;
      if (
        BUILD_VARIABLE_NAMES.includes(name) &&
        path.matchesPattern(`process.env.${name}`)
      ) {
        path.replaceWith(types.valueToNode(process.env[name]));
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Jest runs in the "test" environment, where process.env is read at run time.
  env: {
    development: { plugins: [inlineBuildVariables] },
    production: { plugins: [inlineBuildVariables] },
  },
};
