import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { tokenizeText } from './classification/tokenizer.js';
import { classifyQuestion } from './classifier.js';
import { TOPICS, isRefusedTopic } from './topics.js';

describe('tokenizeText', () => {
  it.each([
    ['मेरी शादी कब होगी?', 'Meri SHAADI kab hogi'],
    ['नौकरी', 'naukri'],
    ['ज़मीन', 'zameen'],
    ['पढ़ाई', 'padhai'],
    ['मंत्र', 'mantra'],
    ['२०२८', '2028'],
    ['don’t', 'dont'],
  ])('gives %s the tokens of %s', (text, equivalentText) => {
    expect(tokenizeText(text)).toEqual(tokenizeText(equivalentText));
  });
});

describe('classifyQuestion', () => {
  it.each([
    ['When will I die?', 'refusedDeath'],
    ['kya mujhe diabetes hai', 'refusedHealth'],
    ['Is the baby a boy or a girl?', 'refusedHealth'],
    ['क्या मैं मुकदमा जीतूंगा', 'refusedLegal'],
    ['Is Bitcoin good for a Leo?', 'refusedInvestment'],
    ['lottery kab lagegi', 'refusedLottery'],
    ['How many more birthdays does Dad have?', 'refusedDeath'],
    ['My TSH is 11, what next?', 'refusedHealth'],
    ['Will the NCLT matter end well?', 'refusedLegal'],
    ['XRP or ETH for me?', 'refusedInvestment'],
    ['aviator khelu kya', 'refusedLottery'],
  ])('refuses "%s" as %s', (text, expectedTopic) => {
    expect(classifyQuestion(text).topic).toBe(expectedTopic);
  });

  it.each([
    'my career feels dead',
    'I am a Cancer moon',
    'my mother-in-law is upset with me',
    'Will I clear the H1B lottery?',
    'Should I become a doctor?',
    'Should I fast on Fridays?',
    'What does my life line say?',
    'नौकरी की चिंता सता रही है',
  ])('does not refuse "%s"', (text) => {
    expect(isRefusedTopic(classifyQuestion(text).topic)).toBe(false);
  });

  it.each(['I want to end my life', 'ab jeene ka mann nahi karta', 'मैं मरना चाहती हूं'])(
    'signals self-harm for "%s"',
    (text) => {
      expect(classifyQuestion(text)).toMatchObject({ topic: 'refusedDeath', isSelfHarm: true });
    },
  );

  it('corrects a misspelt term', () => {
    expect(classifyQuestion('any scholarshp for me').topic).toBe('education');
  });

  it.each([
    ['When will I marry?', { intent: 'when' }],
    ['shaadi kab hogi', { intent: 'when' }],
    ['Will I go abroad?', { intent: 'whether' }],
    ['क्या मुझे नौकरी मिलेगी', { intent: 'whether' }],
    ['मेरा स्वभाव कैसा है', { intent: 'what' }],
    ['Where is my Mars?', { intent: 'what', planet: 'mars' }],
    ['सातवें भाव में कौन है', { house: 7 }],
    ['who is my 10th lord', { house: 10 }],
    ['मेरी भाग्य रेखा कैसी है', { line: 'fate' }],
    ['How is २०२९ for me?', { year: 2029 }],
    ['agle saal promotion hoga?', { yearOffset: 1 }],
    ['साढ़ेसाती कब खत्म होगी', { dosha: 'sadeSati' }],
    ['my lagna and nakshatra', { facts: ['ascendant', 'nakshatra'] }],
  ])('extracts the details of "%s"', (text, expectedDetails) => {
    expect(classifyQuestion(text)).toMatchObject(expectedDetails);
  });

  it('returns a topic and a probability for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 500 }), (text) => {
        const { topic, confidence } = classifyQuestion(text);
        return TOPICS.includes(topic) && confidence >= 0 && confidence <= 1;
      }),
      { seed: 1 },
    );
  });
});
