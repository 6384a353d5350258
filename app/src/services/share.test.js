import {Share} from 'react-native';
import {shareLink} from './share';

test('the link goes in the message, and the title names the sheet and an email', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});
  await shareLink({title: 'Fútbol 5', text: 'Martes 20:00', url: 'https://plans.test/p/abc'});
  expect(share).toHaveBeenCalledWith(
    {title: 'Fútbol 5', message: 'Martes 20:00\nhttps://plans.test/p/abc'},
    {dialogTitle: 'Fútbol 5', subject: 'Fútbol 5'},
  );
});

test('a sheet that cannot open rejects', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('no sheet'));
  await expect(shareLink({title: 'a', text: 'b', url: 'c'})).rejects.toThrow('no sheet');
});
