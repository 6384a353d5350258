// A Babel plugin. Jest runs CommonJS, where `import()` is not available.
module.exports = ({template}) => ({
  visitor: {
    Import({parentPath: call}) {
      const [source] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${source}))`);
    },
  },
});
