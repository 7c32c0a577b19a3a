// Only a browser has a document to name.
export const DocumentTitle = () => null;

export const DocumentRoot = ({ children }) => children;
