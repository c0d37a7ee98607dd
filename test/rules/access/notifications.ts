export default {notifications: {read: 'owner'}};
