export default {aiSettings: {read: ['admin.assistant']}};
