import { FindPeopleScreen } from '../../screens/community/FindPeopleScreen';
import { FriendsScreen } from '../../screens/community/FriendsScreen';
import { GalleryPhotoScreen } from '../../screens/community/GalleryPhotoScreen';
import { MemberScreen } from '../../screens/community/MemberScreen';
import { NewGalleryPhotoScreen } from '../../screens/community/NewGalleryPhotoScreen';
import { NewPostScreen } from '../../screens/community/NewPostScreen';
import { PostScreen } from '../../screens/community/PostScreen';

const memberRoutes = [
  {
    name: 'Friends',
    path: 'friends',
    component: FriendsScreen,
    titleKey: 'people:lists.friends.title',
  },
  { name: 'FindPeople', path: 'members', component: FindPeopleScreen, titleKey: 'people:find' },
  { name: 'Member', path: 'members/:memberId', component: MemberScreen, titleKey: 'tabs.profile' },
  { name: 'NewPost', path: 'posts/new', component: NewPostScreen, titleKey: 'feed:newPost' },
  { name: 'Post', path: 'posts/:postId', component: PostScreen, titleKey: 'feed:post' },
  {
    name: 'NewGalleryPhoto',
    path: 'gallery/new',
    component: NewGalleryPhotoScreen,
    titleKey: 'gallery:add',
  },
];

export const communityRoutes = [
  {
    name: 'GalleryPhoto',
    path: 'gallery/:photoId',
    component: GalleryPhotoScreen,
    options: { animation: 'fade', fullScreenGestureEnabled: false },
  },
  ...memberRoutes.map((route) => ({ ...route, access: 'member' })),
];
