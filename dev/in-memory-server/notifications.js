export const createState = () => ({});

export const routes = {};

export const exampleRequests = {};
