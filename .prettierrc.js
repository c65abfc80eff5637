module.exports = {
    tabWidth: 4,
    printWidth: 120,
    singleQuote: true,
    arrowParens: 'avoid',
    bracketSameLine: true,
};
