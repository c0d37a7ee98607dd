const settings = {mutedTopics: ['stock'], emailsWhenWaiting: true};

export default {
  notifications: {read: 'owner'},
  notificationSettings: {
    read: 'owner',
    ownerWrites: {
      valid: uid => ({...settings, uid}),
      invalid: uid => [
        {...settings, uid: 'colleague'},
        {...settings, uid, mutedTopics: ['gossip']},
        {...settings, uid, emailsWhenWaiting: 'yes'},
        {...settings, uid, email: 'other@example.test'},
      ],
    },
  },
  readMarks: {
    read: 'owner',
    ownerWrites: {
      valid: uid => ({uid, notificationsUpTo: 1}),
      invalid: uid => [
        {uid: 'colleague', notificationsUpTo: 1},
        {uid, notificationsUpTo: 'now'},
        {uid, notificationsUpTo: 1, more: true},
      ],
    },
  },
};
