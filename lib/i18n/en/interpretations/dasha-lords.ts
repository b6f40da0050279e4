export const dashaLords = {
  sun: {
    mahadasha:
      'These years ask you to stand on your own name. Responsibility, dealings with authority and the bond with your father come forward, and clarity about what you want matters more than approval.',
    antardasha:
      'You are more visible for a while, and seniors take note. Own your decisions, and keep pride out of small disagreements.',
  },
  moon: {
    mahadasha:
      'Life turns towards home, family and what you really feel. Circumstances change in phases, often with a move or a wider circle of people, and whatever you tend regularly grows.',
    antardasha:
      'Feelings sit nearer the surface and the household needs more of you. It is a good stretch for visiting your mother or mending a bond.',
  },
  mars: {
    mahadasha:
      'The pace quickens, and things you had only considered get attempted. Land, building, technical work and siblings feature, and the period rewards courage that has a plan behind it.',
    antardasha:
      'There is extra energy for a job you have been putting off. Use it on the task, and give an angry message a night before sending.',
  },
  mercury: {
    mahadasha:
      'This is a long season of learning, trading and making connections. Skills multiply and so do your contacts, and you get furthest by becoming known for one or two of them.',
    antardasha:
      'Paperwork, study and conversations pick up. Take the course, write the proposal, and read the details before you agree.',
  },
  jupiter: {
    mahadasha:
      'Your world widens through study, teachers and family life. You are more often asked for guidance and more inclined to ask what it is all for; choose among the opportunities instead of taking every one.',
    antardasha:
      'Good advice and goodwill are easier to find now. Tradition favours this time for education, family ceremonies and returning to a practice.',
  },
  venus: {
    mahadasha:
      'The longest of the periods brings relationships, comfort and the arts to the centre. Home and surroundings tend to improve, and you learn which pleasures actually make you happy.',
    antardasha:
      'Company, celebration and beautiful things take more of your attention. Give time to someone you love or to an art you have neglected.',
  },
  saturn: {
    mahadasha:
      'These are building years, when results follow effort closely and seldom come early. Duties grow and distractions thin out, and what you establish now tends to support you long afterwards.',
    antardasha:
      'Things move more slowly and ask to be done properly. Keep to a routine, clear old obligations and let progress be small but daily.',
  },
  rahu: {
    mahadasha:
      'Ambition carries you into unfamiliar territory: a new field, a new city, people unlike those you grew up with. Progress comes in leaps, and steady habits help you tell an opening from a distraction.',
    antardasha:
      'Something unusual catches your interest, and you may feel restless. Explore it, but verify what you are told before you change course.',
  },
  ketu: {
    mahadasha:
      'Some things that once mattered lose their hold, and life becomes simpler. It suits research, specialist work and spiritual practice; feeling unsure of the next goal is part of how it works.',
    antardasha:
      'You may want more quiet and less company. Finish what is nearly done, clear out what you no longer use, and let the next step appear.',
  },
};
